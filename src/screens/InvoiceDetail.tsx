import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GapNotice } from '../components/feedback/GapNotice';
import { InvoiceHeading } from '../components/invoice/InvoiceHeading';
import { InvoiceSections } from '../components/invoice/InvoiceSections';
import { Screen } from '../components/layout/Screen';
import { useInvoice } from '../hooks/useDetails';
import { useFormats, useTranslate } from '../hooks/useLocale';
import { useRefresh } from '../hooks/useRefresh';
import { useFitsHeader } from '../hooks/useRoom';
import { SPACE } from '../styles/layout';
import type { StackParamList } from '../types/navigation';

export function InvoiceDetail({
  route,
  navigation,
}: NativeStackScreenProps<StackParamList, 'InvoiceDetail'>): ReactElement {
  const t = useTranslate();
  const { code } = useFormats();
  const invoice = useInvoice(route.params.id);
  const refresh = useRefresh(invoice.reload);
  const { known } = invoice;
  const number = code(known?.number ?? route.params.number);
  const titled = useFitsHeader(number) && invoice.gap !== 'denied';
  return (
    <Screen
      title={titled ? number : t('invoice')}
      onBack={navigation.goBack}
      refresh={refresh}
      notice={invoice.notice}
    >
      <InvoiceSections
        invoice={invoice.data}
        refresh={refresh}
        header={
          <View style={{ gap: SPACE.sm }}>
            {known && <InvoiceHeading invoice={known} numbered={!titled} />}
            <GapNotice of={invoice} skeletonRows={3} />
          </View>
        }
      />
    </Screen>
  );
}
