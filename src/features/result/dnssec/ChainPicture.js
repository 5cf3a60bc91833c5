import { Icon } from '../../../components/Icon.js';
import { Panel } from '../../../components/Panel.js';
import { Stack } from '../../../components/Stack.js';
import { Tag } from '../../../components/Tag.js';
import { Text } from '../../../components/Text.js';

export const RESULT_LOOKS = {
  pass: { tone: 'secure', icon: 'check' },
  fail: { tone: 'bogus', icon: 'x' },
  skip: { tone: 'plain', icon: 'minus' },
};

const hasFailed = (steps) => steps.some(({ result }) => result === 'fail');
const typeOf = ({ subject }) => subject.split(' ').pop();

/** `nodes` are `[label, result]`. Of two with one label, the later stands. */
function Column({ nodes }) {
  return (
    <Stack fill top gap={4}>
      {[...new Map(nodes)].map(([label, result]) => (
        <Tag
          key={label}
          label={label}
          tone={RESULT_LOOKS[result].tone}
          icon={result === 'fail' ? 'x' : undefined}
        />
      ))}
    </Stack>
  );
}

const Link = ({ isBroken }) => (
  <Icon
    name={isBroken ? 'x-circle' : 'arrow-right'}
    tone={isBroken ? 'bogus' : undefined}
    size={16}
    style={{ marginTop: 2 }}
  />
);

function Zone({ zone, steps, keys }) {
  const matches = steps.filter(({ action, keyTag }) => action === 'ds-match' && keyTag !== undefined);
  const signatures = steps.filter(({ action }) => action.endsWith('-verify'));
  const proofs = steps.filter(({ action }) => action.endsWith('-proof'));
  const isUsed = (key) => steps.some(({ keyTag, result }) => keyTag === key.keyTag && result === 'pass');
  const isUnsigned = steps.some(({ action }) => action === 'delegation-insecure');
  return (
    <Stack gap={6}>
      <Stack row wrap>
        <Text variant="dataStrong" style={{ flexShrink: 1 }}>
          {zone === '.' ? '. (root)' : zone}
        </Text>
        {isUnsigned && <Tag label="No DS: unsigned" tone="insecure" icon="unlock" />}
        {proofs.length > 0 && (
          <Tag label="Proof of absence" {...RESULT_LOOKS[proofs[proofs.length - 1].result]} />
        )}
      </Stack>
      {matches.length > 0 && (
        <Stack row top gap={4}>
          <Column
            nodes={matches.map((step) => [step.subject.replace('Trust anchor', 'Anchor'), step.result])}
          />
          <Link isBroken={hasFailed(matches)} />
          <Column
            nodes={keys.map((key) => [
              `${key.role} ${key.keyTag}${key.isRevoked ? ' revoked' : ''}`,
              isUsed(key) ? 'pass' : 'skip',
            ])}
          />
          {signatures.length > 0 && <Link isBroken={hasFailed(signatures)} />}
          <Column
            nodes={signatures.map((step) => [`${typeOf(step)} by ${step.keyTag ?? 'none'}`, step.result])}
          />
        </Stack>
      )}
    </Stack>
  );
}

export function ChainPicture({ steps, zoneKeys }) {
  return (
    <Panel title="Chain of trust: DS → key → signature" padded>
      {[...new Set(steps.map(({ zone }) => zone))].map((zone) => (
        <Zone
          key={zone}
          zone={zone}
          steps={steps.filter((step) => step.zone === zone)}
          keys={zoneKeys.find((each) => each.zone === zone)?.keys ?? []}
        />
      ))}
    </Panel>
  );
}
