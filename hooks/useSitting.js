import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import i18n from '../services/i18n';
import { createStore } from '../store';
import { finishLesson } from '../store/lessons';
import { keepRoom, selectSaves } from '../store/savedRooms';
import { toastShown } from '../store/toast';

const breathe = () => new Promise((resolve) => setTimeout(resolve));
const translate = (lng, key, params) => i18n.t(key, { ...params, lng });
const localeNow = () => i18n.language;

async function open(kit, plan, realStore) {
  await breathe();
  const { preferences } = realStore.getState();
  const save = selectSaves({ preferences }).find(({ id }) => id === plan.id);
  const sitting = await kit.openSitting(plan, { save, translate, localeNow, breathe });
  const { data: profile } = await sitting.link.request({ url: '/profile' });
  // This store never holds the real token, so nothing on it can act for the real account.
  const session = { ready: true, token: 'practice', profile, expired: false };
  const store = createStore({ link: sitting.link, preloadedState: { session, preferences } });
  if (sitting.saveWasLost) store.dispatch(toastShown(i18n.t('practice.saveLost'), 'gold'));
  return { sitting, store };
}

/** Saves the room whenever it shows something new, and a lesson's result once it is over. */
function keepSaving(sitting, realStore) {
  const { id, days, debrief } = sitting.plan;
  let wasOver = Boolean(sitting.view().result);
  return sitting.watch(() => {
    if (wasOver) return;
    const { day, at, result } = sitting.view();
    wasOver = Boolean(result);
    realStore.dispatch(keepRoom({ id, day, days, at, over: wasOver, ...sitting.save() }));
    if (result && debrief) realStore.dispatch(finishLesson({ id, passed: result.passed }));
  });
}

/** `{sitting, store}` for a plan, resumed if it was saved. Null while it opens. */
export default function useSitting(kit, plan) {
  const realStore = useStore();
  const [opened, setOpened] = useState(null);

  useEffect(() => {
    let wanted = true;
    const settle = (outcome) => wanted && setOpened(outcome);
    open(kit, plan, realStore).then(settle, (failure) => settle({ failure }));
    return () => {
      wanted = false;
    };
  }, [kit, plan, realStore]);

  const sitting = opened?.sitting;
  useEffect(() => sitting && keepSaving(sitting, realStore), [sitting, realStore]);

  if (opened?.failure) throw opened.failure;
  return opened;
}
