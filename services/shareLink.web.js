export const linkTo = (path) => window.location.origin + path;

/** Desktop browsers may have no share sheet, and a page on plain HTTP has no clipboard either. */
export async function shareLink({ title, url }) {
  try {
    await (navigator.share ? navigator.share({ title, url }) : navigator.clipboard.writeText(url));
    return navigator.share ? 'offered' : 'copied';
  } catch (error) {
    return error.name === 'AbortError' ? 'offered' : 'failed';
  }
}
