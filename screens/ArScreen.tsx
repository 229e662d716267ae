import CurvedHeader from '../components/Reusable/CurvedHeader';

const ArScreen = () => <CurvedHeader title="Ar" />;

export default ArScreen;
