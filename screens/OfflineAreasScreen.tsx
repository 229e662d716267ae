import CurvedHeader from '../components/Reusable/CurvedHeader';

const OfflineAreasScreen = () => <CurvedHeader title="OfflineAreas" />;

export default OfflineAreasScreen;
