import type { Page } from '@playwright/test';

interface Box {
    left: number;
    right: number;
    top: number;
    bottom: number;
}

interface TextLine {
    text: string;
    box: Box;
    /** The area that the viewport and the `overflow: hidden` ancestors leave visible. Infinite along a scroll axis. */
    clip: Box;
    /** Lines overlap only within one layer, since scrolled content is meant to pass under bars and modals. */
    layerIndex: number;
}

const TOLERANCE_PX = 1.5;

// Runs in the page, so it cannot refer to anything else in this file.
function measureTextLines(): TextLine[] {
    const lines: TextLine[] = [];
    const layers: Element[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
        const text = node.textContent!.trim();
        if (!text || !node.parentElement!.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
            continue;

        const clip = { left: 0, right: innerWidth, top: 0, bottom: innerHeight };
        const ancestors: Element[] = [];
        for (let element = node.parentElement; element; element = element.parentElement) ancestors.unshift(element);
        // An inactive tab stays rendered behind the active one, at a negative z-index.
        if (ancestors.some((element) => Number(getComputedStyle(element).zIndex) < 0)) continue;

        let layer: Element = document.body;
        for (const element of ancestors) {
            const { overflowX, overflowY, position } = getComputedStyle(element);
            const bounds = element.getBoundingClientRect();
            if (overflowX === 'auto' || overflowY === 'auto' || position === 'fixed') layer = element;
            if (overflowX === 'auto') Object.assign(clip, { left: -Infinity, right: Infinity });
            if (overflowY === 'auto') Object.assign(clip, { top: -Infinity, bottom: Infinity });
            if (overflowX === 'hidden' || overflowX === 'clip') {
                clip.left = Math.max(clip.left, bounds.left);
                clip.right = Math.min(clip.right, bounds.right);
            }
            if (overflowY === 'hidden' || overflowY === 'clip') {
                clip.top = Math.max(clip.top, bounds.top);
                clip.bottom = Math.min(clip.bottom, bounds.bottom);
            }
        }
        if (!layers.includes(layer)) layers.push(layer);

        // Word by word, because the rectangle of a whole line includes the space that hangs past its end.
        for (const word of node.textContent!.matchAll(/\S+/g)) {
            const range = document.createRange();
            range.setStart(node, word.index);
            range.setEnd(node, word.index + word[0].length);
            for (const { left, right, top, bottom, height } of range.getClientRects()) {
                // The rectangle spans the font's ascent and descent, which exceed the glyphs.
                const box = { left, right, top: top + height / 5, bottom: bottom - height / 5 };
                lines.push({ text, box, clip, layerIndex: layers.indexOf(layer) });
            }
        }
    }
    return lines;
}

function isClipped({ box, clip }: TextLine): boolean {
    const overflows = [clip.left - box.left, box.right - clip.right, clip.top - box.top, box.bottom - clip.bottom];
    return Math.max(...overflows) > TOLERANCE_PX;
}

function areOverlapping(first: TextLine, second: TextLine): boolean {
    const width = Math.min(first.box.right, second.box.right) - Math.max(first.box.left, second.box.left);
    const height = Math.min(first.box.bottom, second.box.bottom) - Math.max(first.box.top, second.box.top);
    return first.layerIndex === second.layerIndex && Math.min(width, height) > TOLERANCE_PX;
}

/** Returns a message for each text on the page that is clipped or overlaps another. */
export async function findTextLayoutErrors(page: Page): Promise<string[]> {
    const lines = await page.evaluate(measureTextLines);
    const errors = new Set(lines.filter(isClipped).map(({ text }) => `Clipped: "${text}"`));
    const visibleLines = lines.filter((line) => !isClipped(line));
    for (const [index, line] of visibleLines.entries()) {
        const other = visibleLines.slice(index + 1).find((candidate) => areOverlapping(line, candidate));
        if (other) errors.add(`Overlapping: "${line.text}" and "${other.text}"`);
    }
    return [...errors];
}
