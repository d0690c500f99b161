/** The part of Deno that the functions use, so that `tsc` can check them together with the app's wire types. */
declare const Deno: {
    env: { get(name: string): string | undefined };
    serve(handler: (request: Request) => Promise<Response>): void;
};
