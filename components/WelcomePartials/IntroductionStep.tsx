import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {brandColors} from '../../assets/colors/colors';
import {TRIAL_DAYS} from '../../domain/entitlement/access';
import {FREE_AR_SECONDS} from '../../domain/entitlement/session';
import {useAnnouncement} from '../../utils/useAnnouncement';
import AppText from '../Reusable/AppText';
import AimingIllustration from './AimingIllustration';
import PageIndicator from './PageIndicator';
import PrecisionIllustration from './PrecisionIllustration';
import TrialIllustration from './TrialIllustration';
import {usePager} from './usePager';
import {useWelcomeLayout} from './useWelcomeLayout';
import WelcomeBackdrop from './WelcomeBackdrop';
import WelcomeFooter from './WelcomeFooter';
import WelcomePage from './WelcomePage';

const PAGES = [
  {name: 'aiming', illustration: AimingIllustration},
  {name: 'precision', illustration: PrecisionIllustration},
  {name: 'trial', illustration: TrialIllustration},
] as const;

const TEXT_VALUES = {days: TRIAL_DAYS, seconds: FREE_AR_SECONDS};

type IntroductionStepProps = {onComplete(): void};

const IntroductionStep = ({onComplete}: IntroductionStepProps) => {
  const {t} = useTranslation();
  const layout = useWelcomeLayout();
  const {scrollView, scrollViewProps, pageIndex, pagePosition, showPage} =
    usePager(layout.width);
  const isLastPage = pageIndex === PAGES.length - 1;
  const titles = PAGES.map(({name}) =>
    t(`welcome.pages.${name}.title`, TEXT_VALUES),
  );
  useAnnouncement(titles[pageIndex]);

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
        onPress={isLastPage ? onComplete : () => showPage(pageIndex + 1)}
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

export default IntroductionStep;
