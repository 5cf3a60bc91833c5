import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import rootAnchors from '../../common/dnssec/rootAnchors.json' with { type: 'json' };
import { attempt } from '../../common/input/inputError.js';
import { TIMEOUT_SECONDS, parseTimeout } from '../../common/input/server.js';
import { algorithmLabel } from '../../common/wire/registries/algorithms.js';
import { digestLabel } from '../../common/wire/registries/digests.js';
import { Fields } from '../../components/Fields.js';
import { Panel } from '../../components/Panel.js';
import { Screen } from '../../components/Screen.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { StorageBanner } from '../storage/StorageBanner.js';
import { syncStatus } from '../sync/sync.js';
import { selectSettings, settingChanged } from './settingsSlice.js';

function TimeoutField({ seconds, onChange }) {
  // `before` is the value when typing began: "45" passes through "4", which must not stay.
  const [typed, setTyped] = useState();
  const { error } = typed ? attempt(() => parseTimeout(typed.text)) : {};

  function change(text) {
    const before = typed?.before ?? seconds;
    setTyped({ text, before });
    onChange(attempt(() => parseTimeout(text)).value ?? before);
  }

  return (
    <TextField
      label="Timeout in seconds"
      inputMode="numeric"
      value={typed?.text ?? String(seconds)}
      hint={`From ${TIMEOUT_SECONDS.min} to ${TIMEOUT_SECONDS.max}, for each query of the walk too.`}
      error={error && `${error} It stays at ${seconds}.`}
      onChangeText={change}
      onBlur={() => error || setTyped(undefined)}
    />
  );
}

const anchorFields = ({ keyTag, algorithm, digestType, digest, validFrom }) => [
  { label: 'Key tag', value: String(keyTag) },
  { label: 'Valid from', value: validFrom },
  { label: 'Algorithm', value: algorithmLabel(algorithm) },
  { label: 'Digest type', value: digestLabel(digestType) },
  { label: 'Digest', value: digest },
];

export function SettingsScreen() {
  const dispatch = useDispatch();
  const { cloud } = usePlatform();
  const { timeoutSec, tcpFallback } = useSelector(selectSettings);
  const sync = useSelector((state) => state.sync);
  return (
    <Screen>
      <StorageBanner />
      <TimeoutField
        seconds={timeoutSec}
        onChange={(value) => dispatch(settingChanged('timeoutSec', value))}
      />
      <Panel>
        <SwitchRow
          label="Retry over TCP when truncated"
          value={tcpFallback}
          onChange={(value) => dispatch(settingChanged('tcpFallback', value))}
        />
      </Panel>
      <Panel title="Sync" padded>
        <Text>{syncStatus(cloud, sync)}</Text>
      </Panel>
      <Panel title="Root trust anchors" padded>
        {rootAnchors.map((anchor) => (
          <Fields key={anchor.keyTag} fields={anchorFields(anchor)} />
        ))}
      </Panel>
    </Screen>
  );
}
