export async function runApp() {}
