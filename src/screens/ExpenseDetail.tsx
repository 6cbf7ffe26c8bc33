import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { GapNotice } from '../components/feedback/GapNotice';
import { Screen } from '../components/layout/Screen';
import { ScrollPage } from '../components/layout/ScrollPage';
import { ExpenseFacts } from '../components/records/ExpenseFacts';
import { useExpense } from '../hooks/useDetails';
import { useTranslate } from '../hooks/useLocale';
import { useRefresh } from '../hooks/useRefresh';
import type { StackParamList } from '../types/navigation';

export function ExpenseDetail({
  route,
  navigation,
}: NativeStackScreenProps<StackParamList, 'ExpenseDetail'>): ReactElement {
  const t = useTranslate();
  const expense = useExpense(route.params.id);
  const refresh = useRefresh(expense.reload);
  return (
    <Screen title={t('expense')} onBack={navigation.goBack} refresh={refresh} notice={expense.notice}>
      <ScrollPage refresh={refresh}>
        <GapNotice of={expense} skeletonRows={2} />
        {expense.data && <ExpenseFacts expense={expense.data} />}
      </ScrollPage>
    </Screen>
  );
}
