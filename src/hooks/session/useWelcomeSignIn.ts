import { useTranslation } from 'react-i18next';
import { shareLanguage } from '../../services/profile';
import { toast } from '../../utils/toast';
import { useAppDispatch, useAppSelector } from '../data/useStore';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useSession } from './useSession';
import { useSignIn, type SignIn } from './useSignIn';
import { useToken } from './useToken';

/** A customer reaches Home; an applicant, their application. */
export function useWelcomeSignIn(): SignIn {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useSession();
  const dispatch = useAppDispatch();
  const hasChosenLanguage = useAppSelector(
    ({ settings }) => settings.language !== null,
  );
  const draft = useToken('draft');

  return useSignIn(async signedIn => {
    if (signedIn.role === 'customer') {
      await session.begin(signedIn);
      await draft.set(null);
      if (hasChosenLanguage) {
        dispatch(shareLanguage());
      }
    } else if (signedIn.role === 'applicant') {
      await draft.set(signedIn.token);
      navigation.navigate('Onboarding');
    } else {
      toast.error(t('welcome.staffPasskey'));
    }
  });
}
