const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Fetches and parses an HTML page. Resolves to null, and shows the offline notices, when the
 * server cannot be reached.
 */
export async function fetchPage(url, options) {
  let page = null;
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const response = await fetch(url, { ...options, signal });
    if (response.status < 500) {
      const content = new DOMParser().parseFromString(await response.text(), "text/html");
      page = { content, redirectUrl: response.redirected ? response.url : null };
    }
  } catch {
    // A network error or timeout is reported through the offline notices below.
  }
  setOffline(page === null);
  return page;
}

export function setOffline(isOffline) {
  document.body.classList.toggle("is-offline", isOffline);
}

/** Updates the `data-live` region of `container` from `url`. Form fields lie outside of it. */
export async function refreshRegion(container, url) {
  const page = await fetchPage(url);
  const current = container.querySelector("[data-live]");
  const next = page?.content.querySelector("[data-live]");
  // A submitted form's own reservation would read as "Just taken". Its response decides instead,
  // and if that was lost, the guest must be able to submit again.
  const isSubmitted = container.querySelector("[data-submitted]") !== null;
  if (!current || !next || isSubmitted) return page !== null;

  const focused = document.activeElement;
  const focusedItemId = focused.closest(".wish")?.id;
  patchNode(current, next);
  if (!focused.isConnected) {
    const target = document.getElementById(focused.id) ?? document.getElementById(focusedItemId);
    target?.focus({ preventScroll: true });
  }
  return true;
}

/** Replaces only the nodes that differ, so that loaded photos and the scroll position survive. */
function patchNode(current, next) {
  if (current.isEqualNode(next)) return;
  const nextChildren = [...next.childNodes];
  const hasSameShape =
    current.cloneNode().isEqualNode(next.cloneNode()) &&
    current.childNodes.length === nextChildren.length;
  if (!hasSameShape) {
    current.replaceWith(next);
    return;
  }
  for (const [index, child] of [...current.childNodes].entries()) {
    patchNode(child, nextChildren[index]);
  }
}
