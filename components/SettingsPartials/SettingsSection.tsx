import {Children, Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '../../assets/tokens';
import AppText from '../Reusable/AppText';
import Card from '../Reusable/Card';
import Divider from '../Reusable/Divider';

type SettingsSectionProps = {title: string; children: ReactNode};

/** A titled card with a divider between its rows. */
const SettingsSection = ({title, children}: SettingsSectionProps) => (
  <View style={styles.section}>
    <AppText role="heading" variant="smallStrong" isMuted style={styles.title}>
      {title}
    </AppText>
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  section: {gap: 8, marginTop: 18, marginHorizontal: SCREEN_MARGIN},
  title: {marginHorizontal: 4},
});

export default SettingsSection;
