/** Describes, on the page around the app, what a phone would show outside the app. */
export const showSystemNotice = (text: string): void =>
  window.parent.postMessage({systemNotice: text});
