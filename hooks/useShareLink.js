import { useTranslation } from 'react-i18next';
import { linkTo, shareLink } from '../services/shareLink';
import useToast from './useToast';

/** Returns a function that shares the link to one of the app's own paths. */
export default function useShareLink() {
  const { t } = useTranslation();
  const toast = useToast();
  return async ({ title, path }) => {
    const url = linkTo(path);
    const outcome = await shareLink({ title, url });
    if (outcome !== 'offered') toast(t(`sharing.${outcome}`, { url }));
  };
}
