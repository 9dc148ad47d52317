import {BRANCH_NAMES, DEMO_EMAIL, LOGINS} from '../demo/logins';

export const DemoLogins = () => (
  <>
    <table>
      <thead>
        <tr>
          <th>Who</th>
          <th>PIN</th>
        </tr>
      </thead>
      <tbody>
        {Object.values(LOGINS).map(({name, post, pin}) => (
          <tr key={name}>
            <td>
              {name} <small>{post}</small>
            </td>
            <td>
              <b>{pin}</b>
            </td>
          </tr>
        ))}
      </tbody>
    </table>
    <p>
      The owner’s e-mail is {DEMO_EMAIL}. She can move a phone to {BRANCH_NAMES.market} under Branches.
    </p>
  </>
);
