# By city: the station's id, its position, and its names in Chinese and English.
Taipei: |
  TPE500103059 25.0488,121.5163 承德鄭州路口 Chengde Rd. & Zhengzhou Rd.
  TPE500106080 25.0482,121.5190 捷運臺北車站(M2出口) MRT Taipei Main Station (Exit M2)
  TPE500106105 25.0446,121.5188 臺大醫院兒童醫院 NTU Children's Hospital
  TPE500106062 25.0430,121.5164 捷運臺大醫院站(4號出口) MRT NTU Hospital (Exit 4)
  TPE500103090 25.0507,121.5185 臺北當代藝術館 MoCA Taipei
  TPE500106112 25.0472,121.5127 忠孝西重慶南路口 Zhongxiao W. Rd. & Chongqing S. Rd.
  TPE500106084 25.0424,121.5086 捷運西門站(5號出口) MRT Ximen (Exit 5)
  TPE500106059 25.0441,121.5103 中山堂 Zhongshan Hall
  TPE500112093 25.0415,121.5673 捷運市政府站(4號出口) MRT Taipei City Hall (Exit 4)
  TPE500112019 25.0328,121.5634 捷運台北101/世貿站(3號出口) MRT Taipei 101 (Exit 3)
  TPE500101022 25.0149,121.5344 捷運公館站(2號出口) MRT Gongguan (Exit 2)
  TPE500103020 25.0633,121.5094 民權迪化街口 Minquan Rd. & Dihua St.
NewTaipei: |
  NWT500218154 25.0153,121.4644 板橋車站(新站路) Banqiao Station (Xinzhan Rd.)
  NWT500218001 25.0125,121.4642 新北市政府(新府路) New Taipei City Hall (Xinfu Rd.)
  NWT500218046 25.0134,121.4620 捷運板橋站(1號出口) MRT Banqiao (Exit 1)
  NWT500203084 25.0640,121.5023 三重派出所 Sanchong Police Station
Taoyuan: |
  TAO500306017 24.9896,121.3130 桃園火車站(前站) Taoyuan Station (Front)
  TAO500306006 24.9878,121.3143 桃園火車站(後站) Taoyuan Station (Rear)
Hsinchu: |
  HSZ500401063 24.8019,120.9710 新竹火車站(前站) Hsinchu Station (Front)
HsinchuCounty: |
  HSQ500501005 24.8395,121.0098 竹北車站(前站) Zhubei Station (Front)
MiaoliCounty: |
  MIA500711001 24.5703,120.8228 苗栗火車站(東站) Miaoli Station (East)
Taichung: |
  TXG500601004 24.1375,120.6844 臺中車站(建國路) Taichung Station (Jianguo Rd.)
  TXG500602016 24.1360,120.6863 臺中車站(復興路) Taichung Station (Fuxing Rd.)
Chiayi: |
  CYI501001009 23.4788,120.4409 嘉義火車站 Chiayi Station
ChiayiCounty: |
  CYQ501101012 23.4574,120.3231 高鐵嘉義站 HSR Chiayi Station
Tainan: |
  TNN501305041 22.9968,120.2119 臺南車站(前站) Tainan Station (Front)
  TNN501321050 22.9995,120.2127 臺南文化創意產業園區 Tainan Cultural and Creative Park
Kaohsiung: |
  KHH501203003 22.6380,120.3015 高雄車站(西南側) Kaohsiung Station (Southwest)
  KHH501203142 22.6379,120.3034 高雄車站(東南側) Kaohsiung Station (Southeast)
  KHH501203162 22.6404,120.3016 安寧站西路口 Anning St. & Zhanxi Rd.
PingtungCounty: |
  PIF501401013 22.6692,120.4874 屏東車站 Pingtung Station
TaitungCounty: |
  TTT501501078 22.7527,121.1479 秀泰影城 Showtime Cinemas
