import { getTopUpForNewMember } from '@vouchline/domain/capacity';
import { findApprovalViolation, getRequestStatus } from '@vouchline/domain/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useRequest } from '../../hooks/useRequests';
import { PersonHeader, PersonHeaderSkeleton } from '../members/PersonHeader';
import { VouchActions } from '../members/VouchActions';
import { ApproveSheet } from './ApproveSheet';
import { CapacityImpact } from './CapacityImpact';
import { DeclineSheet } from './DeclineSheet';
import { KycFields } from './KycFields';
import { KycImages } from './KycImages';
import { KYC_APPEARANCES } from './requestAppearance';
import { RequestOutcome } from './RequestOutcome';
import { useApplicant } from './useApplicant';

const SKELETON = (
  <>
    <PersonHeaderSkeleton />
    {[40, 112, 188, 96].map((height) => (
      <SkeletonBlock key={height} height={height} />
    ))}
  </>
);

function RequestContent({ request, now }) {
  const { t } = useTranslation('requests');
  const { formatTimeLeft } = useFormat();
  const applicant = useApplicant(request, now);
  const status = getRequestStatus(request, now);

  if (status !== 'pending') {
    return (
      <>
        <PersonHeader {...applicant} />
        <RequestOutcome request={request} status={status} />
        <KycFields request={request} />
      </>
    );
  }
  return (
    <>
      <PersonHeader {...applicant} />
      <Notice
        {...KYC_APPEARANCES[request.kycResult]}
        message={t(`kyc.${request.kycResult}.notice`)}
      />
      <KycImages key={request.id} requestId={request.id} />
      <KycFields request={request} />
      <CapacityImpact />
      <Text variant="caption" color="secondary" align="center">
        {t('expiresIn', { duration: formatTimeLeft(request.expiresAt, now) })}
      </Text>
    </>
  );
}

export function RequestDetailScreen({ route }) {
  const { t } = useTranslation('requests');
  const account = useAccount();
  const now = useNow();
  const query = useRequest(route.params.requestId);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const request = query.data;
  const footer = request && getRequestStatus(request, now) === 'pending' && (
    <VouchActions
      namespace="requests"
      violation={findApprovalViolation({ ...account, request }, now)}
      topUpAmount={getTopUpForNewMember(account.bond, account.config)}
      rejectAction={{ label: t('decline.open'), onPress: () => setOpenSheet('decline') }}
      vouchAction={{ label: t('approve.open'), onPress: () => setOpenSheet('approve') }}
    />
  );

  return (
    <Screen title={t('detailTitle')} query={query} footer={footer}>
      <QueryState query={query} skeleton={SKELETON}>
        {() => (
          <>
            <RequestContent request={request} now={now} />
            {openSheet === 'approve' && <ApproveSheet request={request} onClose={closeSheet} />}
            {openSheet === 'decline' && <DeclineSheet request={request} onClose={closeSheet} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
