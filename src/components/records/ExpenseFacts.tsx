import type { ReactElement } from 'react';
import type { Expense } from '../../../domain/records';
import { useFormats, useTranslate } from '../../hooks/useLocale';
import { UNKNOWN } from '../../i18n/numberFormats';
import { AmountLine } from '../basics/AmountLine';
import { AppText } from '../basics/AppText';
import { Card } from '../basics/Card';
import { CardDivider } from '../basics/CardDivider';
import { Fact } from '../basics/Fact';
import { SectionTitle } from '../basics/SectionTitle';

export function ExpenseFacts({ expense }: { expense: Expense }): ReactElement {
  const t = useTranslate();
  const { name, code, money, dateTime } = useFormats();
  return (
    <>
      <Card>
        <AppText variant="title">{name(expense.type) || t('expense')}</AppText>
        <CardDivider />
        <AmountLine look="headline" label={t('amount')} amount={money(expense.amount)} />
        <AmountLine label={t('tax')} amount={money(expense.tax)} />
        <AppText variant="detail">{t('includesTax')}</AppText>
      </Card>
      <SectionTitle>{t('details')}</SectionTitle>
      <Card>
        <Fact label={t('date')} value={dateTime(expense.date)} />
        <Fact label={t('method')} value={name(expense.method) || UNKNOWN} />
        <Fact label={t('issuer')} value={name(expense.issuerName) || UNKNOWN} />
        <Fact label={t('reference')} value={code(expense.reference ?? UNKNOWN)} />
        <Fact label={t('note')} value={name(expense.note ?? UNKNOWN)} />
      </Card>
    </>
  );
}
