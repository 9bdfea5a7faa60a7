import {readFileSync} from 'node:fs';
import {getErrorMessage} from './errorMessages';

const schemaSource = readFileSync('src/api/generated/schema.ts', 'utf8');
const serverCodes = schemaSource.match(/ErrorCode: (.+);/)[1].match(/\w+/g);

it.each(serverCodes)('words the server error code %s', code => {
  expect(getErrorMessage(code)).not.toBe(getErrorMessage('unknown'));
});
