import {
    Align,
    Display,
    Edge,
    FlexDirection,
    Gutter,
    Justify,
    Overflow,
    PositionType,
    Wrap,
    type Node as YogaNode,
} from 'yoga-layout/load';

export type Style = Record<string, any>;

const ALIGNMENTS: Style = {
    'flex-start': Align.FlexStart,
    'flex-end': Align.FlexEnd,
    center: Align.Center,
    stretch: Align.Stretch,
    baseline: Align.Baseline,
};
const JUSTIFICATIONS: Style = {
    'flex-end': Justify.FlexEnd,
    center: Justify.Center,
    'space-between': Justify.SpaceBetween,
    'space-around': Justify.SpaceAround,
};
const EDGE_BY_SUFFIX = {
    '': Edge.All,
    Top: Edge.Top,
    Bottom: Edge.Bottom,
    Left: Edge.Left,
    Right: Edge.Right,
    Start: Edge.Start,
    End: Edge.End,
    Horizontal: Edge.Horizontal,
    Vertical: Edge.Vertical,
};

/** Copies the layout properties of a flattened React Native style to `node`. */
export function applyStyle(node: YogaNode, style: Style): void {
    node.setDisplay(style.display === 'none' ? Display.None : Display.Flex);
    node.setPositionType(style.position === 'absolute' ? PositionType.Absolute : PositionType.Relative);
    node.setOverflow(style.overflow === 'scroll' ? Overflow.Scroll : Overflow.Visible);
    node.setFlexDirection(style.flexDirection === 'row' ? FlexDirection.Row : FlexDirection.Column);
    node.setFlexWrap(style.flexWrap === 'wrap' ? Wrap.Wrap : Wrap.NoWrap);
    node.setJustifyContent(JUSTIFICATIONS[style.justifyContent] ?? Justify.FlexStart);
    node.setAlignItems(ALIGNMENTS[style.alignItems] ?? Align.Stretch);
    node.setAlignSelf(ALIGNMENTS[style.alignSelf] ?? Align.Auto);
    node.setFlex(style.flex);
    node.setFlexGrow(style.flexGrow);
    node.setFlexShrink(style.flexShrink);
    node.setFlexBasis(style.flexBasis);
    node.setWidth(style.width);
    node.setMinWidth(style.minWidth);
    node.setMaxWidth(style.maxWidth);
    node.setHeight(style.height);
    node.setMinHeight(style.minHeight);
    node.setMaxHeight(style.maxHeight);
    node.setAspectRatio(style.aspectRatio);
    node.setGap(Gutter.All, style.gap);
    node.setGap(Gutter.Row, style.rowGap);
    node.setGap(Gutter.Column, style.columnGap);
    for (const [suffix, edge] of Object.entries(EDGE_BY_SUFFIX)) {
        node.setMargin(edge, style[`margin${suffix}`]);
        node.setPadding(edge, style[`padding${suffix}`]);
        node.setBorder(edge, style[`border${suffix}Width`]);
        node.setPosition(edge, style[suffix.toLowerCase()]);
    }
}
