import * as wording from '../../common/report/wording.js';
import { extendedErrorMeaning } from '../../common/wire/registries/extendedErrors.js';
import { Banner } from '../../components/Banner.js';
import { Busy } from '../../components/Busy.js';
import { CopyButton } from '../../components/CopyButton.js';
import { Icon } from '../../components/Icon.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { RADIUS, useTheme } from '../../components/theme.js';
import { VERDICT_ICONS } from '../../components/verdictIcons.js';

function Verdict({ record }) {
  const { verdict, bogusZone, nextStep } = record;
  const { tones, ink } = useTheme();
  return (
    <Stack
      gap={6}
      role="status"
      style={{ backgroundColor: tones[verdict].soft, borderRadius: RADIUS, padding: 12 }}
    >
      <Stack row wrap>
        <Icon name={VERDICT_ICONS[verdict]} tone={verdict} size={22} />
        <Text variant="title" tone={verdict}>
          {wording.VERDICT_TITLES[verdict]}
        </Text>
        {bogusZone && (
          <Text variant="dataStrong" selectable style={{ flexShrink: 1 }}>{`zone ${bogusZone}`}</Text>
        )}
      </Stack>
      <Text selectable>{wording.reasonOf(record)}</Text>
      {nextStep && (
        <Text variant="small" color={ink} selectable>
          <Text variant="label" tone={verdict}>{`Next step · ${nextStep.who}: `}</Text>
          {nextStep.action}
        </Text>
      )}
      {nextStep?.record && (
        <Stack row>
          <Text variant="dataSmall" color={ink} selectable style={{ flex: 1, minWidth: 0 }}>
            {nextStep.record}
          </Text>
          <CopyButton text={nextStep.record} label="Copy DS record" iconOnly kind="quiet" />
        </Stack>
      )}
    </Stack>
  );
}

/** The verdict, then what the resolver says went wrong, then who answered. */
export function Summary({ record, response, onCancel }) {
  const facts =
    record.server &&
    [
      record.resolverLabel,
      ...wording.exchangeFacts(record, response).map((fact) => fact.replace(/(\d) /, '$1\u00a0')),
    ].join(' · ');
  return (
    <Stack>
      {record.verdict ? (
        <Verdict record={record} />
      ) : (
        <Busy label="Walking the chain of trust…" onCancel={onCancel} />
      )}
      {record.ede.map((error, index) => (
        <Banner
          key={index}
          tone="indeterminate"
          icon="alert-triangle"
          title={wording.extendedErrorTitle(error)}
          text={error.text || extendedErrorMeaning(error.code)}
        />
      ))}
      {facts && (
        <Text variant="dataSmall" selectable>
          {facts}
        </Text>
      )}
      {wording.trustNotes(record).map((note) => (
        <Text key={note} variant="small">
          {note}
        </Text>
      ))}
      {record.warnings?.map((warning) => (
        <Banner key={warning} text={warning} />
      ))}
    </Stack>
  );
}
