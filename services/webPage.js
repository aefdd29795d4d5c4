// On a phone there is no page around the app, and its files are already on the device.

export function setPageLanguage() {}

export function resetPageAddress() {}

export async function keepForOffline() {}
