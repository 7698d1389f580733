import { useState } from 'react';

import { Chip, Note, Row, Section } from './controls';
import { groupItems } from './groupItems';
import { useServerList } from './useServerList';

export function AccountsTab({ simulator, onDone }) {
  const accounts = useServerList(simulator, '/dev/accounts');
  const [errorMessage, setErrorMessage] = useState(null);

  async function switchAccount(account) {
    try {
      await simulator.switchAccount(account);
      setErrorMessage(null);
      onDone();
    } catch (error) {
      setErrorMessage(`${account.email}: ${error.response?.data.message ?? error.message}`);
    }
  }

  return (
    <>
      {errorMessage ? <Note>{errorMessage}</Note> : null}
      {groupItems(accounts, 'company_name').map(([companyName, companyAccounts]) => (
        <Section key={companyName} title={companyName || 'Empty company'}>
          {companyAccounts.map((account) => (
            <Row
              key={account.email}
              title={`${account.full_name} · ${account.role}`}
              detail={`${account.email} · ${account.password}`}
            >
              <Chip label="Switch" onPress={() => switchAccount(account)} />
            </Row>
          ))}
        </Section>
      ))}
    </>
  );
}
