import './banner.css';

const VISIBLE_DURATION_MS = 6000;

interface BannerOptions {
  title: string;
  body: string;
  onPress?: () => void;
}

function createElement(tagName: string, text: string): HTMLElement {
  return Object.assign(document.createElement(tagName), {textContent: text});
}

function removeAfterVisibleDuration(banner: HTMLElement): void {
  // Animation frames pause in a hidden tab, so the countdown starts when the tab is shown.
  requestAnimationFrame(() =>
    setTimeout(() => banner.remove(), VISIBLE_DURATION_MS),
  );
}

export function removeBanner(): void {
  document.querySelector('.system-banner')?.remove();
}

/** Draws what the operating system would show over the app, in place of the previous banner. */
export function showBanner({title, body, onPress}: BannerOptions): void {
  const content = document.createElement('button');
  content.append(createElement('strong', title), createElement('span', body));
  content.addEventListener('click', () => onPress?.());

  const dismissButton = createElement('button', '×');
  dismissButton.ariaLabel = 'Dismiss banner';

  const banner = document.createElement('div');
  banner.className = 'system-banner';
  banner.role = 'status';
  banner.append(content, dismissButton);
  banner.addEventListener('click', () => banner.remove());

  removeBanner();
  document.body.append(banner);
  removeAfterVisibleDuration(banner);
}
