import CurvedHeader from '../components/Reusable/CurvedHeader';

const CreditsScreen = () => <CurvedHeader title="Credits" />;

export default CreditsScreen;
