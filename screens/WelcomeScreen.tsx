import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {brandColors} from '../assets/colors/colors';
import AppText from '../components/Reusable/AppText';
import AimingIllustration from '../components/WelcomePartials/AimingIllustration';
import PageIndicator from '../components/WelcomePartials/PageIndicator';
import PrecisionIllustration from '../components/WelcomePartials/PrecisionIllustration';
import TrialIllustration from '../components/WelcomePartials/TrialIllustration';
import {usePager} from '../components/WelcomePartials/usePager';
import {useWelcomeLayout} from '../components/WelcomePartials/useWelcomeLayout';
import WelcomeBackdrop from '../components/WelcomePartials/WelcomeBackdrop';
import WelcomeFooter from '../components/WelcomePartials/WelcomeFooter';
import WelcomePage from '../components/WelcomePartials/WelcomePage';
import {TRIAL_DAYS} from '../domain/entitlement/access';
import {FREE_AR_SECONDS} from '../domain/entitlement/session';
import {useAnnouncement} from '../utils/useAnnouncement';

const PAGES = [
  {name: 'aiming', illustration: AimingIllustration},
  {name: 'precision', illustration: PrecisionIllustration},
  {name: 'trial', illustration: TrialIllustration},
] as const;

const TEXT_VALUES = {days: TRIAL_DAYS, seconds: FREE_AR_SECONDS};

const WelcomeScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const layout = useWelcomeLayout();
  const {scrollView, scrollViewProps, pageIndex, pagePosition, showPage} =
    usePager(layout.width);
  const titles = PAGES.map(({name}) =>
    t(`welcome.pages.${name}.title`, TEXT_VALUES),
  );
  useAnnouncement(titles[pageIndex]);

  const showNextPage = () => {
    if (pageIndex < PAGES.length - 1) {
      showPage(pageIndex + 1);
    } else {
      navigation.navigate('Permissions');
    }
  };

  return (
    <>
      <WelcomeBackdrop {...layout} pagePosition={pagePosition} />
      <ScrollView ref={scrollView} {...scrollViewProps}>
        {PAGES.map(({name, illustration}, index) => (
          <WelcomePage
            key={name}
            {...layout}
            illustration={illustration}
            title={titles[index]}
            isHidden={index !== pageIndex}>
            <AppText color={brandColors.onHeader}>
              {t(`welcome.pages.${name}.body`, TEXT_VALUES)}
            </AppText>
          </WelcomePage>
        ))}
      </ScrollView>
      <WelcomeFooter
        buttonLabel={t('welcome.next')}
        onPress={showNextPage}
        indicator={
          <PageIndicator
            pageCount={PAGES.length}
            pageIndex={pageIndex}
            pagePosition={pagePosition}
          />
        }
      />
    </>
  );
};

export default WelcomeScreen;
