import CurvedHeader from '../components/Reusable/CurvedHeader';

const SettingsScreen = () => <CurvedHeader title="Settings" />;

export default SettingsScreen;
