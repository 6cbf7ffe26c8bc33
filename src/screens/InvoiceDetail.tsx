import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { GapNotice } from '../components/feedback/GapNotice';
import { InvoiceHeading } from '../components/invoice/InvoiceHeading';
import { InvoiceSections } from '../components/invoice/InvoiceSections';
import { Screen } from '../components/layout/Screen';
import { Spaced } from '../components/layout/Spaced';
import { useInvoice } from '../hooks/useDetails';
import { useFormats } from '../hooks/useLocale';
import { useRefresh } from '../hooks/useRefresh';
import type { StackParamList } from '../types/navigation';

export function InvoiceDetail({
  route,
  navigation,
}: NativeStackScreenProps<StackParamList, 'InvoiceDetail'>): ReactElement {
  const { code } = useFormats();
  const invoice = useInvoice(route.params.id);
  const refresh = useRefresh(invoice.reload);
  const { known } = invoice;
  const title = code(known?.number ?? route.params.number);
  return (
    <Screen title={title} onBack={navigation.goBack} refresh={refresh} showsData={known !== undefined}>
      <InvoiceSections
        invoice={invoice.data}
        refresh={refresh}
        header={
          <Spaced>
            {known && <InvoiceHeading invoice={known} />}
            <GapNotice of={invoice} skeletonRows={3} />
          </Spaced>
        }
      />
    </Screen>
  );
}
