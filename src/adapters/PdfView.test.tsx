import {render} from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import {PdfView} from './PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

const onLoad = jest.fn();
const onError = jest.fn();

function renderPdfView() {
  render(
    <PdfView
      uri="file:///cache/letter.pdf"
      accessibilityLabel="Letter"
      onLoad={onLoad}
      onError={onError}
    />,
  );
  return jest.mocked(Pdf).mock.calls[0][0];
}

it('does not trust all certificates', () => {
  expect(renderPdfView().trustAllCerts).toBe(false);
});

it('reports the page count', () => {
  renderPdfView().onLoadComplete(3, '/cache/letter.pdf');
  expect(onLoad).toHaveBeenCalledWith(3);
});

it('reports a document that does not open', () => {
  const error = new Error('Password required');
  renderPdfView().onError(error);
  expect(onError).toHaveBeenCalledWith(error);
});
