import { formatCode } from '@vouchline/domain/codes';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';

/** Returns `{ name, subtitle, tone }`. `legalName` is null once retention has erased it. */
export function useApplicant(request, now) {
  const { t } = useTranslation('requests');
  const { formatTimeAgo } = useFormat();

  return {
    name: request.legalName ?? t('erased.name'),
    tone: request.legalName ? undefined : 'neutral',
    subtitle: t('summary', {
      role: t(`roles.${request.role}`),
      code: formatCode(request.codeId),
      time: formatTimeAgo(request.submittedAt, now),
    }),
  };
}
