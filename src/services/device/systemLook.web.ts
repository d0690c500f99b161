import type { SystemLook } from '@/types/theme';

export function dressSystem({ theme, language }: SystemLook): void {
    const page = document.documentElement;
    page.lang = language;
    page.style.colorScheme = theme.dark ? 'dark' : 'light';
    page.style.backgroundColor = theme.colors.page;
}
