import { format } from 'node:util';

// An animation that ends between two steps of a test is no fault of the app.
const HARMLESS = /not wrapped in act/;

let allowed: RegExp[] = [];

/** For a test that provokes an error on purpose. It holds until the test ends. */
export function allowErrors(pattern: RegExp): void {
    allowed.push(pattern);
}

export function failOnConsoleErrors(): void {
    let logged: string[] = [];
    beforeEach(() => {
        allowed = [HARMLESS];
        logged = [];
        console.error = (...parts): void => void logged.push(format(...parts));
    });
    afterEach(() => {
        const unexpected = logged.filter((message) => !allowed.some((pattern) => pattern.test(message)));
        if (unexpected.length) throw new Error(`console.error was called:\n${unexpected.join('\n\n')}`);
    });
}
