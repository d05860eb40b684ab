import { isAxiosError } from 'axios';
import { secondsInMinute } from 'date-fns/constants';
import { i18n } from '../../i18n';
import { getApiErrorCode } from '../../services/api/client';

/** Explains a failure to request or verify a code. */
export function formatSignInError(error: unknown): string {
  if (!isAxiosError(error)) {
    return i18n.t('errors.actionFailed');
  }
  const code = getApiErrorCode(error);
  switch (code) {
    case 'code_expired':
    case 'invalid_code':
    case 'invalid_request':
    case 'mail_unavailable':
      return i18n.t(`auth:errors.${code}`);
    case 'rate_limited': {
      const delaySeconds = Number(error.response?.headers['retry-after']);
      return i18n.t('auth:errors.rateLimited', {
        count: Math.ceil(delaySeconds / secondsInMinute) || 1,
      });
    }
    default:
      return i18n.t('auth:errors.unreachable');
  }
}
