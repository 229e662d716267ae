import CurvedHeader from '../components/Reusable/CurvedHeader';

const PaywallScreen = () => <CurvedHeader title="Paywall" />;

export default PaywallScreen;
