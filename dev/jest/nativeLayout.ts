// Lays out the rendered tree with Yoga, the phones' layout engine, whose results can differ from a browser's.
import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import type { ReactTestRendererJSON as HostElement } from 'react-test-renderer';
import { Errata, loadYoga, type Node as YogaNode } from 'yoga-layout/load';

import { applyStyle, type Style } from './yogaStyle';

interface LayoutNode {
    element: HostElement;
    style: Style;
    box: ReturnType<YogaNode['getComputedLayout']>;
    children: LayoutNode[];
}

/** Jest has no font metrics, so each character is given this fraction of the font size as its width. */
const CHARACTER_WIDTH_EM = 0.55;
const TOLERANCE_PT = 2;

function getText(node: HostElement | string): string {
    return typeof node === 'string' ? node : (node.children ?? []).map(getText).join('');
}

function measureText(element: HostElement, { fontSize = 14, lineHeight = fontSize * 1.2 }: Style, maxWidth: number) {
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = element.props;
    const scale = allowFontScaling ? Math.min(Dimensions.get('window').fontScale, maxFontSizeMultiplier) : 1;
    const unwrappedWidth = Math.ceil(getText(element).length * fontSize * scale * CHARACTER_WIDTH_EM);
    const width = Number.isNaN(maxWidth) ? unwrappedWidth : Math.min(unwrappedWidth, maxWidth);
    const lineCount = Math.max(1, Math.ceil(unwrappedWidth / Math.max(width, fontSize)));
    return { width, height: lineCount * lineHeight * scale };
}

/** Includes the styles that ScrollView gives itself and its content view, which its Jest mock omits. */
function getStyle(element: HostElement, parent?: HostElement): Style {
    const getAxis = ({ props }: HostElement) => ({ flexDirection: props.horizontal ? 'row' : 'column' });
    if (element.type === 'RCTScrollView') {
        return StyleSheet.flatten([
            { flexGrow: 1, flexShrink: 1, overflow: 'scroll' },
            getAxis(element),
            element.props.style,
        ]);
    }
    if (parent?.type === 'RCTScrollView' && element.type === 'View') {
        return StyleSheet.flatten([getAxis(parent), parent.props.contentContainerStyle]);
    }
    return StyleSheet.flatten([{}, element.props.style]);
}

/** React Native runs Yoga with `Errata.All`. `Errata.None` follows the CSS specification. */
async function computeLayout(errata: Errata): Promise<LayoutNode> {
    const { width, height } = Dimensions.get('window');
    const yoga = await loadYoga();
    const config = yoga.Config.create();
    config.setErrata(errata);

    const yogaNodes = new Map<LayoutNode, YogaNode>();
    const buildNode = (element: HostElement, parent?: HostElement): LayoutNode => {
        const style = getStyle(element, parent);
        const yogaNode = yoga.Node.create(config);
        applyStyle(
            yogaNode,
            element.type === 'Modal' ? { position: 'absolute', top: 0, left: 0, width, height } : style,
        );
        const node: LayoutNode = { element, style, box: yogaNode.getComputedLayout(), children: [] };
        yogaNodes.set(node, yogaNode);

        if (element.type === 'Text' || element.type === 'TextInput') {
            yogaNode.setMeasureFunc((maxWidth) => measureText(element, style, maxWidth));
        } else if (element.type !== 'RNSVGSvgView') {
            node.children = (element.children ?? []).map((child) => buildNode(child as HostElement, element));
            node.children.forEach((child, index) => yogaNode.insertChild(yogaNodes.get(child)!, index));
        }
        return node;
    };

    const root = buildNode({ type: 'View', props: {}, children: [screen.toJSON()].flat() });
    yogaNodes.get(root)!.calculateLayout(width, height);
    for (const [node, yogaNode] of yogaNodes) node.box = yogaNode.getComputedLayout();
    return root;
}

function flattenTree(node: LayoutNode): LayoutNode[] {
    return [node, ...node.children.flatMap(flattenTree)];
}

/** Returns the box of the element `testID`, relative to its parent. */
export async function getNativeBox(testID: string): Promise<LayoutNode['box']> {
    const nodes = flattenTree(await computeLayout(Errata.All));
    const node = nodes.find(({ element }) => element.props.testID === testID);
    if (!node) throw new Error(`No element has testID "${testID}"`);
    return node.box;
}

/** Returns the text of each in-flow element that is wider than its parent or extends past its parent's end. */
export async function findHorizontalOverflows(): Promise<string[]> {
    return flattenTree(await computeLayout(Errata.All)).flatMap((parent) =>
        parent.children
            .filter(
                ({ style, box }) =>
                    style.position !== 'absolute' && box.left + box.width > parent.box.width + TOLERANCE_PT,
            )
            .map(({ element }) => getText(element)),
    );
}

/** Returns a message for each text or control whose size on a phone differs from its size under CSS rules. */
export async function findNativeLayoutMismatches(): Promise<string[]> {
    const nativeNodes = flattenTree(await computeLayout(Errata.All));
    const cssNodes = flattenTree(await computeLayout(Errata.None));
    return nativeNodes.flatMap(({ element, box }, index) => {
        const expected = cssNodes[index]!.box;
        const name =
            element.props.testID ?? element.props.accessibilityLabel ?? (element.type === 'Text' && getText(element));
        const difference = Math.max(Math.abs(box.width - expected.width), Math.abs(box.height - expected.height));
        if (!name || difference <= TOLERANCE_PT) return [];
        return `${name}: ${box.width}×${box.height} pt, expected ${expected.width}×${expected.height} pt`;
    });
}
