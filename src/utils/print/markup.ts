/** Markup that is safe to put in a page. Only `html` makes it. */
export interface Markup {
    source: string;
}

type Slot = string | number | Markup | Markup[];

function sourceOf(slot: Slot): string {
    if (Array.isArray(slot)) return slot.map(sourceOf).join('');
    return typeof slot === 'object'
        ? slot.source
        : String(slot).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** Escapes every string put into it, so that no caller has to remember to. */
export function html(parts: TemplateStringsArray, ...slots: Slot[]): Markup {
    return { source: parts.map((part, index) => part + sourceOf(slots[index] ?? '')).join('') };
}
