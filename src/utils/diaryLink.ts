const DIARY_LINK = 'plumeko://diary';

export function diaryLink(birdId: string | null): string {
    return birdId ? `${DIARY_LINK}/${encodeURIComponent(birdId)}` : DIARY_LINK;
}

export function isDiaryLink(url: string): boolean {
    return url === DIARY_LINK || url.startsWith(`${DIARY_LINK}/`);
}
