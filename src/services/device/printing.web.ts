let frame: HTMLIFrameElement | undefined;

/** A browser makes a PDF through its print dialog, and names it after the page's title. */
export function sharePdf(html: string): Promise<void> {
    // The last frame stays until now, because some browsers return from `print` while their dialog still reads it.
    frame?.remove();
    const page = (frame = document.createElement('iframe'));
    page.setAttribute('sandbox', 'allow-same-origin allow-modals');
    page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    page.srcdoc = html;
    return new Promise((loaded) => {
        page.onload = loaded;
        document.body.append(page);
    }).then(() => page.contentWindow?.print());
}
