import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { changedFields } from '../rules/changedFields';

/** A form's values and refusals. A refusal shows beside its field until that field is edited. */
export default function useForm(initialValues) {
  const [opened] = useState(initialValues);
  const [values, setValues] = useState(opened);
  const changes = changedFields(opened, values);
  const [errors, setErrors] = useState({});
  const [failure, setFailure] = useState(null);
  const setError = (message) => setFailure({ message });
  // "No answer came" gives way to what the app has found out since.
  const found = useSelector((state) => state.connection.found);
  const error = (failure?.key && failure.key === found?.key ? found : failure)?.message ?? null;
  const [busy, setBusy] = useState(false);
  // State lags a render behind, and a double tap is quicker than that.
  const sending = useRef(false);

  function set(name, value) {
    setValues((old) => ({ ...old, [name]: value }));
    setErrors(({ [name]: _edited, ...others }) => others);
    setError(null);
  }

  function clearErrors() {
    setErrors({});
    setError(null);
  }

  /** Resolves to whether `send(values, changes)` went through. An edit sends only the changes. */
  async function submit(send) {
    if (sending.current) return false;
    sending.current = true;
    setBusy(true);
    clearErrors();
    try {
      await send(values, changes);
      return true;
    } catch (refusal) {
      // A refusal is plain data. Anything else is a bug, and must not pass for one.
      if (refusal instanceof Error) throw refusal;
      if (refusal.field in values) setErrors({ [refusal.field]: refusal.message });
      else setFailure(refusal);
      return false;
    } finally {
      sending.current = false;
      setBusy(false);
    }
  }

  const field = (name) => ({
    value: values[name],
    error: errors[name],
    onChangeText: (text) => set(name, text),
  });

  return {
    opened,
    values,
    changed: Object.keys(changes).length > 0,
    set,
    setValues,
    field,
    errors,
    setErrors,
    error,
    setError,
    clearErrors,
    busy,
    submit,
  };
}
