export function thumbnailOf(file: string): string {
    return `thumb-${file}`;
}
