import CurvedHeader from '../components/Reusable/CurvedHeader';

const MapScreen = () => <CurvedHeader title="Map" />;

export default MapScreen;
