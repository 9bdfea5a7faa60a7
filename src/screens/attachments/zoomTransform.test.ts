import {MAX_SCALE, scaleContent, translateContent} from './zoomTransform';

const VIEWPORT = {width: 400, height: 800};
const IDENTITY = {scale: 1, x: 0, y: 0};

it('keeps the content under the focus in place', () => {
  expect(scaleContent(IDENTITY, 3, {x: 300, y: 200}, VIEWPORT)).toEqual({
    scale: 3,
    x: -200,
    y: 400,
  });
});

it('limits the scale', () => {
  expect(scaleContent(IDENTITY, 50, {x: 0, y: 0}, VIEWPORT).scale).toBe(
    MAX_SCALE,
  );
});

it('stops a drag at the edge of the content', () => {
  const zoomed = {...IDENTITY, scale: 2};

  expect(translateContent(zoomed, {x: 999, y: -999}, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: -400,
  });
});
