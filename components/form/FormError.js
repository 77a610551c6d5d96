import Banner from '../status/Banner';

const FormError = ({ message, style }) =>
  message ? <Banner tone="danger" isAnnounced message={message} style={style} /> : null;

export default FormError;
