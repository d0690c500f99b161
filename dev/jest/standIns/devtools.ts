export async function getDevToolsPluginClientAsync(): Promise<null> {
    return null;
}
