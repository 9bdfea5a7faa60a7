import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import type {PdfViewProps} from '../../src/types/adapters';

const SCROLL_CONTAINER_STYLE = {
  position: 'absolute',
  inset: 0,
  overflowY: 'auto',
} as const;

/** Draws with PDF.js, because headless Chromium has no PDF viewer. */
export function PdfView({
  uri,
  accessibilityLabel,
  style,
  onLoad,
  onError,
}: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    containerRef.current?.replaceChildren(...canvases);
    onLoad?.(canvases.length);
  });
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    import('./renderPdf')
      .then(({renderPdf}) => renderPdf(uri))
      .then(
        canvases => isCurrent && showPages(canvases),
        error => isCurrent && reportError(error),
      );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <View style={style}>
      <div
        ref={containerRef}
        role="document"
        aria-label={accessibilityLabel}
        tabIndex={0}
        style={SCROLL_CONTAINER_STYLE}
      />
    </View>
  );
}
