import type { ReactNode } from 'react';
import type { Review } from '@galet/contract/api';
import { PLAN_NAMES } from '@galet/contract/plans';
import { DetailRows } from '../../../src/components/common/DetailRows';
import { useFormat } from '../../../src/hooks/common/useFormat';
import { useCountries } from '../../../src/hooks/form/useCountries';
import { useWords } from '../../hooks/useWords';
import { Halves } from '../common/Halves';

/** What the person typed, to hold against their ID. */
export function DeclaredIdentity({ review }: { review: Review }): ReactNode {
  const t = useWords();
  const format = useFormat();
  const { applicant } = review;
  const nationality = useCountries().data?.find(
    ({ value }) => value === applicant?.nationality,
  );
  const onTheId = [
    { label: t('person.name'), value: review.name },
    {
      label: t('translation:identity.birthDate'),
      value: format.day(review.birthDate),
    },
    { label: t('translation:identity.nationality'), value: nationality?.label },
  ];
  const others = [
    {
      label: t(applicant ? 'translation:identity.phone' : 'reviews.newPhone'),
      value: review.phone,
    },
    { label: t('person.address'), value: applicant?.address },
    { label: t('person.plan'), value: applicant && PLAN_NAMES[applicant.plan] },
  ];
  return (
    <Halves>
      <DetailRows rows={onTheId} />
      <DetailRows rows={others} />
    </Halves>
  );
}
