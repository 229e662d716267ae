import CurvedHeader from '../components/Reusable/CurvedHeader';

const WelcomeScreen = () => <CurvedHeader title="Welcome" />;

export default WelcomeScreen;
