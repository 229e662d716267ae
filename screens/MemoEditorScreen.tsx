import CurvedHeader from '../components/Reusable/CurvedHeader';

const MemoEditorScreen = () => <CurvedHeader title="MemoEditor" />;

export default MemoEditorScreen;
