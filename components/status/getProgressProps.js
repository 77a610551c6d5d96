/** Returns the accessibility props of a progress indicator, which is decorative without `label`. */
const getProgressProps = ({ label, value, total }) =>
  label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': total,
        'aria-valuenow': value,
      }
    : { 'aria-hidden': true };

export default getProgressProps;
