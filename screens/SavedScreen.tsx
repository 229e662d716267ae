import CurvedHeader from '../components/Reusable/CurvedHeader';

const SavedScreen = () => <CurvedHeader title="Saved" />;

export default SavedScreen;
