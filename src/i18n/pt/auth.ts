import type * as en from '../en/auth';

export const auth: typeof en.auth = {
  tagline: 'Suas partidas, sua barragem e as quadras do seu clube.',
  signUpTagline: 'Crie sua conta e registre a primeira partida em um minuto.',
  email: 'E-mail',
  emailInvalid: 'Digite um e-mail como nome@exemplo.com.',
  password: 'Senha',
  passwordMissing: 'Digite sua senha.',
  passwordRule: 'Use de 8 a 128 caracteres, com uma letra e um número.',
  signIn: 'Entrar',
  createAccount: 'Criar conta',
  createAnAccount: 'Crie uma conta',
  newHere: 'Primeira vez aqui?',
  haveAccount: 'Já tem uma conta?',
  dataUse:
    'Seus dados servem apenas para o Tramline funcionar, e você pode excluí-los quando quiser.',
};

export const authErrors: typeof en.authErrors = {
  starting_level_locked:
    'Agora suas partidas definem seu nível, então o nível inicial não muda mais.',
  email_taken: 'Esse e-mail já tem uma conta. Entre com ela.',
  invalid_credentials: 'E-mail e senha não conferem.',
};
