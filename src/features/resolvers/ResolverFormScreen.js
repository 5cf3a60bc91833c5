import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { EMPTY_FORM, formOf, parseResolverForm } from '../../common/resolvers/form.js';
import { TRANSPORTS } from '../../common/transport/transports.js';
import { Button } from '../../components/Button.js';
import { Confirm } from '../../components/Confirm.js';
import { Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { saveResolver, selectResolver } from './resolversSlice.js';

export function ResolverFormScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const id = route.params?.id;
  const stored = useSelector((state) => selectResolver(state, id));
  const [initial] = useState(stored ? formOf(stored) : EMPTY_FORM);
  const [form, setForm] = useState(initial);
  const [errors, setErrors] = useState({});
  const [leaving, setLeaving] = useState();
  const isSaved = useRef(false);

  usePreventRemove(form !== initial, ({ data }) =>
    isSaved.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  function save() {
    const { resolver, errors: found = {} } = parseResolverForm(form);
    setErrors(found);
    if (!resolver || isSaved.current) return;
    isSaved.current = true;
    dispatch(saveResolver(resolver, id));
    navigation.goBack();
  }

  const field = (key) => ({
    value: form[key],
    error: errors[key],
    onChangeText: (text) => setForm((before) => ({ ...before, [key]: text })),
    onSubmitEditing: save,
  });

  const portRow = (keys) => (
    <Stack row top>
      {keys.map((key) => (
        <TextField
          key={key}
          label={`${TRANSPORTS[key].label} port`}
          inputMode="numeric"
          placeholder="off"
          style={{ flex: 1, minWidth: 0 }}
          {...field(key)}
        />
      ))}
    </Stack>
  );

  return (
    <Screen>
      <TextField label="Name" autoCapitalize="sentences" {...field('name')} />
      <TextField
        label="Host"
        inputMode="url"
        hint="A host name, or IP addresses. A port may follow, as in [::1]:5353."
        {...field('host')}
      />
      <Stack>
        {portRow(['udp', 'tcp'])}
        {portRow(['dot', 'doq'])}
        <Text variant="small">
          Leave a port empty to turn its transport off. DoT and DoQ usually use 853.
        </Text>
      </Stack>
      <TextField
        label="TLS name"
        inputMode="url"
        hint="The name in the certificate, for DoT and DoQ."
        {...field('tlsName')}
      />
      <TextField
        label="DoH URL"
        inputMode="url"
        hint="An https URL or {?dns} template. Leave it empty for no DoH."
        {...field('dohUrl')}
      />
      <Button label="Save" kind="primary" onPress={save} />
      {leaving && (
        <Confirm
          title="Discard your changes?"
          text="This resolver has not been saved."
          action="Discard"
          onConfirm={() => navigation.dispatch(leaving)}
          onCancel={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
}
