import { useMemo } from 'react';
import { decodeExchange } from '../../common/report/messages.js';
import { TitleBar } from '../../components/TitleBar.js';
import { BytesView } from './bytes/BytesView.js';

export function SubQueryScreen({ navigation, route: { params } }) {
  const messages = useMemo(() => decodeExchange(params), [params]);
  return (
    <>
      <TitleBar
        title={`${params.qname} ${params.qtype}`}
        subtitle={`Sub-query of the walk · ${params.durationMs} ms`}
        onBack={navigation.goBack}
      />
      <BytesView messages={messages} />
    </>
  );
}
