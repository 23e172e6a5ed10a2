import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import { useSelector } from '../../contexts/StoreContext';
import { deleteAccount, signOut } from '../../store/premium/accountOperations';
import { selectEntitlement } from '../../store/selectors';
import AccountOperationRow from './AccountOperationRow';

const AccountRows = () => {
  const navigation = useNavigation();
  const { userId, email, grants } = useSelector(selectEntitlement);

  if (!userId) {
    return (
      <ListRow
        icon="login"
        title={email ? 'Sign in again' : 'Sign in'}
        description={
          email ? `Your sign-in as ${email} has expired.` : 'Only needed to buy or restore Premium.'
        }
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }

  const consequence =
    grants.account && !grants.store
      ? 'Premium ends on this phone. Your progress stays.'
      : 'Everything on this phone stays as it is.';

  return (
    <>
      <AccountOperationRow
        icon="logout"
        title="Sign out"
        description={email}
        confirmationMessage={consequence}
        operation={signOut}
      />
      <AccountOperationRow
        icon="account-remove-outline"
        color="danger"
        title="Delete account"
        confirmationMessage={`This removes ${email} from our server for good. ${consequence}`}
        operation={deleteAccount}
      />
    </>
  );
};

export default AccountRows;
