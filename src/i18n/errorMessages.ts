import {en} from './en';
import {i18n} from './instance';

/** Returns the `code` property of a thrown value, if it has one. */
export function getErrorCode(error: unknown): string | undefined {
  const code = (error as {code?: unknown} | null | undefined)?.code;
  return typeof code === 'string' ? code : undefined;
}

/** Looks code up in the `errors` section of every namespace, common first. */
export function getErrorMessage(code: string | undefined): string {
  const message = ['common', ...Object.keys(en)]
    .map(namespace =>
      i18n.getResource(i18n.language, namespace, `errors.${code}`),
    )
    .find(resource => typeof resource === 'string');
  return message ?? i18n.t('errors.unknown');
}

/** Returns the user-facing message for any thrown value. */
export function getFailureMessage(error: unknown): string {
  return getErrorMessage(getErrorCode(error));
}
