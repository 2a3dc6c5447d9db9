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
  forgot: {
    link: 'Esqueceu a senha?',
    title: 'Redefinir senha',
    heading: 'Volte para a quadra',
    message: 'Digite o e-mail da sua conta e enviaremos um código de seis dígitos.',
    send: 'Enviar código',
    haveCode: 'Já tenho um código',
  },
  reset: {
    heading: 'Confira seu e-mail',
    message: 'Se este endereço tem uma conta, enviamos um código válido por %{minutes} minutos.',
    code: 'Código de seis dígitos',
    codeInvalid: 'Digite os seis dígitos do e-mail.',
    password: 'Nova senha',
    noMail: 'Não chegou? Veja também a caixa de spam.',
    resend: 'Enviar novo código',
    resendIn: 'Enviar novo código em %{seconds} s',
    resent: 'Novo código enviado. O anterior não vale mais.',
    submit: 'Alterar senha',
    done: 'Senha alterada. Entre com ela.',
  },
};

export const authErrors: typeof en.authErrors = {
  starting_level_locked:
    'Agora suas partidas definem seu nível, então o nível inicial não muda mais.',
  email_taken: 'Esse e-mail já tem uma conta. Entre com ela.',
  invalid_credentials: 'E-mail e senha não conferem.',
  wrong_password: 'Essa não é a sua senha.',
  too_many_reset_codes: 'Você já pediu vários códigos. Use o mais recente ou tente mais tarde.',
  reset_code_wrong: 'Código incorreto. Use o do e-mail mais recente.',
  reset_code_expired: 'Esse código expirou ou já foi usado. Peça um novo.',
  reset_code_locked: 'O código foi bloqueado após muitas tentativas. Peça um novo.',
  photo_unreadable: 'Não conseguimos ler essa imagem. Escolha outra.',
  photo_too_large: 'Essa imagem é grande demais. Escolha uma menor.',
};
