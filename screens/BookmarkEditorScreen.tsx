import CurvedHeader from '../components/Reusable/CurvedHeader';

const BookmarkEditorScreen = () => <CurvedHeader title="BookmarkEditor" />;

export default BookmarkEditorScreen;
