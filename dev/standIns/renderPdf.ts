import {
  getDocument,
  GlobalWorkerOptions,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {getTemporaryBlob} from './temporaryFiles';

const RENDER_SCALE = 2;

GlobalWorkerOptions.workerSrc = workerUrl;

/** Returns one canvas for each page. */
export async function renderPdf(uri: string): Promise<HTMLCanvasElement[]> {
  const task = getDocument({data: await getTemporaryBlob(uri).arrayBuffer()});
  try {
    const pdf = await task.promise;
    const canvases = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({scale: RENDER_SCALE});
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
      await page.render({canvas, viewport}).promise;
      canvases.push(canvas);
    }
    return canvases;
  } finally {
    await task.destroy();
  }
}
