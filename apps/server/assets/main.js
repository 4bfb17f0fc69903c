// Progressive enhancement: every link and form below also works without this script.
import { fetchPage, refreshRegion, setOffline } from "./documents.js";
import { subscribeToWishlist } from "./socket.js";

const REFRESH_RETRY_DELAY_MS = 5_000;

const main = document.querySelector("main");
const dialog = document.querySelector("dialog");
const dialogContent = dialog?.querySelector(".dialog-content");
let dialogUrl = null;
let isRefreshing = false;
let isRefreshQueued = false;
let refreshRetryTimer;

/** Runs one refresh at a time, so that an older response cannot overwrite a newer one. */
async function refreshPage() {
  isRefreshQueued = true;
  if (isRefreshing) return;
  isRefreshing = true;
  while (isRefreshQueued) {
    isRefreshQueued = false;
    clearTimeout(refreshRetryTimer);
    if (!(await refreshRegion(main, location.href))) {
      refreshRetryTimer = setTimeout(refreshPage, REFRESH_RETRY_DELAY_MS);
    } else if (dialog?.open) {
      await refreshRegion(dialogContent, dialogUrl);
    }
  }
  isRefreshing = false;
}

/** Shows the form behind `link` in the dialog. Reopening the same form keeps its typed text. */
async function openDialog(link) {
  if (link.href !== dialogUrl || !dialog.querySelector(".guest-form")) {
    link.ariaBusy = "true";
    const page = await fetchPage(link.href);
    link.ariaBusy = null;
    if (!page) return;
    dialogUrl = link.href;
    dialogContent.replaceChildren(page.content.querySelector("[data-panel]"));
  }
  dialog.showModal();
  focusFirstControl(dialog);
  refreshPage();
}

function focusFirstControl(container) {
  const control =
    container.querySelector(".is-closed a") ??
    container.querySelector("[aria-invalid]") ??
    container.querySelector("[autofocus]");
  control?.focus();
}

/** Submits in the background, so that a failed request leaves the typed text in place. */
async function submitForm(form) {
  if (form.ariaBusy) return;
  form.ariaBusy = "true";
  form.dataset.submitted = "";
  const body = new URLSearchParams(new FormData(form));
  const page = await fetchPage(form.action, { method: "POST", body });
  form.ariaBusy = null;
  if (page?.redirectUrl) {
    dialogUrl = null;
    dialog?.close();
    location.assign(page.redirectUrl);
  } else if (page) {
    const panel = page.content.querySelector("[data-panel]");
    form.closest("[data-panel]").replaceWith(panel);
    focusFirstControl(panel);
  }
}

async function copyField(button) {
  const field = document.getElementById(button.dataset.copy);
  field.select();
  await navigator.clipboard.writeText(field.value);
  button.querySelector("span").textContent = "Copied";
}

document.addEventListener("click", (event) => {
  const formLink = event.target.closest("a[data-dialog]");
  if (formLink && dialog && !event.metaKey && !event.ctrlKey && !event.shiftKey) {
    event.preventDefault();
    openDialog(formLink);
  }
  const copyButton = event.target.closest("[data-copy]");
  if (copyButton) copyField(copyButton);
  if (event.target === dialog) dialog.close();
});

document.addEventListener("submit", (event) => {
  if (!event.target.matches(".guest-form")) return;
  event.preventDefault();
  submitForm(event.target);
});

const { shareToken } = document.body.dataset;
addEventListener("offline", () => setOffline(true));
addEventListener("online", () => (shareToken ? refreshPage() : setOffline(false)));
if (shareToken) subscribeToWishlist(shareToken, refreshPage);
